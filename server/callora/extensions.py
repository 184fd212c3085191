from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from callora.database import Base

compress = Compress()
db = SQLAlchemy(metadata=Base.metadata)
jwt = JWTManager()
migrate = Migrate()
socketio = SocketIO()
