from crisper.blueprints import Blueprint

blueprint = Blueprint("media", __name__, cli_group=None)
