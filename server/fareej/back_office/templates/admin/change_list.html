{% extends "admin/change_list.html" %}

{% block content_subtitle %}
  {% if description %}<p class="description">{{ description }}</p>{% endif %}
{% endblock %}

{% block pagination %}
  {% if cl.result_count %}
    {{ block.super }}
  {% elif cl.full_result_count %}
    <p class="empty">Nothing matches. Change the search or the filters.</p>
  {% else %}
    <p class="empty">Nothing here yet.</p>
  {% endif %}
{% endblock %}
