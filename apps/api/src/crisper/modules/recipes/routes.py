from crisper.blueprints import Blueprint

blueprint = Blueprint("recipes", __name__, cli_group=None)
