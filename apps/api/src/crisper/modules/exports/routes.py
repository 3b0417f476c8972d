from crisper.blueprints import Blueprint

blueprint = Blueprint("exports", __name__, cli_group=None)
