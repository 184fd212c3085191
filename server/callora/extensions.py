from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from callora.database import Base

db = SQLAlchemy(metadata=Base.metadata)
jwt = JWTManager()
limiter = Limiter(key_func=get_remote_address)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
