{% extends "admin/base_site.html" %}

{% block content %}
  <div class="cards">
    {% for card in cards %}
      <a href="{{ card.url }}"><strong>{{ card.count }}</strong>{{ card.label }}</a>
    {% endfor %}
  </div>
  <h2>List a home</h2>
  <ol class="steps">
    <li><a href="{% url 'admin:communities_community_add' %}">Add a community</a> with its position on the map.</li>
    <li><a href="{% url 'admin:communities_unit_add' %}">Add a unit</a> with its rent and photos. It appears in the app at once.</li>
    <li><a href="{% url 'admin:accounts_user_changelist' %}">Assign staff</a> to the community, so that someone reviews applications.</li>
  </ol>
{% endblock %}
