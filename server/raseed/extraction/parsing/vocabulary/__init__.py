"""Labels and keywords as TOML files, and the matching of text against them."""
