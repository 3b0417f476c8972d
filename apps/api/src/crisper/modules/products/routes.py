from crisper.blueprints import Blueprint
from crisper.modules.products import service
from crisper.modules.products.importer import import_products
from crisper.modules.products.schemas import BarcodeLookupResponse, BarcodePath
from crisper.modules.sessions.guard import get_member, get_user_key
from crisper.rate_limits import limiter

LOOKUP_RATE_LIMIT = "120 per minute"

blueprint = Blueprint("products", __name__, cli_group=None)
blueprint.cli.add_command(import_products)


@blueprint.get("/lookup/barcode/<code>")
@blueprint.input(BarcodePath, location="path", arg_name="_path_data")
@blueprint.output_object(BarcodeLookupResponse)
@limiter.limit(LOOKUP_RATE_LIMIT, key_func=get_user_key)
def look_up_barcode(code: str, _path_data: BarcodePath) -> BarcodeLookupResponse:
    return service.look_up_barcode(get_member().household_id, code)
