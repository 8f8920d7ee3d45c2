from flask import Blueprint

blueprint = Blueprint("explore", __name__)
