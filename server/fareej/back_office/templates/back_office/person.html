{% extends "back_office/service_form.html" %}

{% block object-tools %}
  {% if view.record.role != "staff" %}
    <ul class="object-tools">
      <li><a href="{% url 'admin:register_tenancy' view.record.id %}">Register an existing tenancy</a></li>
    </ul>
  {% endif %}
{% endblock %}
