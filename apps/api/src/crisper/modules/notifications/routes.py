from crisper.blueprints import Blueprint

blueprint = Blueprint("notifications", __name__, cli_group=None)
