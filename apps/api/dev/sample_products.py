from crisper.modules.categories.models import SeedKey
from crisper.modules.products.importer import store_products
from crisper.modules.products.open_food_facts import ProductRow

# 5099999999995 must stay absent: the preview offers it as an unknown product.
SAMPLE_PRODUCTS = (
    ("5012345678900", "Whole Milk", "Acme", SeedKey.DAIRY),
    ("0036000291452", "Chopped Tomatoes", "Acme", SeedKey.CANNED),
    ("9506000134352", "Greek Yoghurt", "Meadow", SeedKey.DAIRY),
    ("5012345678917", "Garden Peas", "Acme", SeedKey.FROZEN),
    ("5012345678924", "Crème Fraîche", "Meadow", SeedKey.DAIRY),
    ("03523322", "Orange Juice", "Sunny Grove", SeedKey.DRINKS),
)


def seed_sample_products() -> None:
    """Add the products that the preview's scanner offers to db.session. The caller commits."""
    store_products(
        ProductRow(barcode=barcode, name=name, brand=brand, image_url=None, seed_key=seed_key)
        for barcode, name, brand, seed_key in SAMPLE_PRODUCTS
    )
