from flask import Blueprint

blueprint = Blueprint("likes", __name__)
