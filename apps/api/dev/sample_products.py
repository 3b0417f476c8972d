def seed_sample_products() -> None:
    """Add the products that the preview's scanner offers to db.session. The caller commits."""
