from drawing.catalog.style import BuiltInStyle

STYLES: tuple[BuiltInStyle, ...] = ()
