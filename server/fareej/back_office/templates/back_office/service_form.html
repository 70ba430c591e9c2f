{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  <link rel="stylesheet" href="{% static 'admin/css/forms.css' %}">
{% endblock %}

{% block extrahead %}
  <script src="{% url 'admin:jsi18n' %}"></script>
  {{ media }}
{% endblock %}

{% block content %}
  {% block object-tools %}{% endblock %}
  {% if view.instructions %}<p class="description">{{ view.instructions }}</p>{% endif %}
  <dl class="details">
    {% for label, value in details.items %}
      <dt>{{ label }}</dt>
      <dd><bdi>{{ value }}</bdi></dd>
    {% endfor %}
  </dl>
  <form method="post">
    {% csrf_token %}
    {% for error in form.non_field_errors %}<p class="errornote">{{ error }}</p>{% endfor %}
    {% if form.fields %}
      {% for fieldset in fieldsets %}{% include "admin/includes/fieldset.html" %}{% endfor %}
    {% endif %}
    <div class="submit-row">
      <input type="submit" class="default" value="{{ view.submit_label }}">
    </div>
  </form>
{% endblock %}
