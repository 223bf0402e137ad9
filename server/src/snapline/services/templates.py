"""Renders the Jinja templates in `snapline/templates`. Variables in an .html template are escaped."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

TEMPLATE_ENVIRONMENT = Environment(
    loader=PackageLoader("snapline"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **variables: object) -> str:
    return TEMPLATE_ENVIRONMENT.get_template(template_name).render(variables)
