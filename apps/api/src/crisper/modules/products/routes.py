from crisper.blueprints import Blueprint

blueprint = Blueprint("products", __name__, cli_group=None)
