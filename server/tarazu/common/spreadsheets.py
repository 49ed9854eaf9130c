FORMULA_PREFIXES = ("=", "+", "-", "@")


def escape_cell(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would evaluate it as a formula."""
    is_formula = text.startswith(("\t", "\r")) or text.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text
