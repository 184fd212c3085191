FROM python:3.11-slim AS dependencies
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
RUN useradd --uid 10001 --create-home callora \
    && install --directory --owner callora /var/lib/callora/media
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY callora callora
ENV PATH=/app/.venv/bin:$PATH FLASK_APP=callora.wsgi PYTHONUNBUFFERED=1
USER callora
EXPOSE 8000
CMD ["gunicorn", "callora.wsgi:app", "--bind", "0.0.0.0:8000"]
