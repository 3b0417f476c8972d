from crisper.blueprints import Blueprint

blueprint = Blueprint("insights", __name__, cli_group=None)
