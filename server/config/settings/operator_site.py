UNFOLD = {"SITE_TITLE": "Tarazu", "SITE_HEADER": "Tarazu"}
