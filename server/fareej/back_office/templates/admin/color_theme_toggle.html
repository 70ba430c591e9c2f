{# Replaces Django's toggle: the theme is light only. #}
