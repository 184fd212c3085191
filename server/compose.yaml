# PostgreSQL and Redis run elsewhere. Their addresses are in .env.
name: callora

x-service: &service
  build: .
  env_file: .env
  init: true
  restart: unless-stopped
  volumes:
    - media:/var/lib/callora/media
  environment:
    MEDIA_DIRECTORY: /var/lib/callora/media
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *service
    command: flask db upgrade
    restart: "no"
    depends_on: {}

  api:
    <<: *service
    # Only the reverse proxy may reach this port, because the API trusts its X-Forwarded headers.
    ports:
      - "127.0.0.1:8000:8000"
    # Exceeds worker_connections in gunicorn.conf.py. A container's default can be as low as 1024.
    ulimits:
      nofile: 16384
    # Exceeds graceful_timeout in gunicorn.conf.py.
    stop_grace_period: 30s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen("http://127.0.0.1:8000/health/ready")
      interval: 30s
      timeout: 10s
      start_period: 30s

  worker:
    <<: *service
    command: celery --quiet --app callora.worker worker --concurrency 2
    stop_grace_period: 2m

  scheduler:
    <<: *service
    command: celery --quiet --app callora.worker beat --schedule /tmp/celerybeat-schedule

volumes:
  media:
