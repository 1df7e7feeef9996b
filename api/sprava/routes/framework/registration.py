from flask import Flask

from sprava.core.modules import import_submodules


def register_blueprints(app: Flask) -> None:
    """Register the `blueprint` of every module in `sprava.routes`."""
    for module in import_submodules("sprava.routes"):
        app.register_blueprint(module.blueprint)
