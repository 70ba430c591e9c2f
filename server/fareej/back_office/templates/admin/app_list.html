{% for section in app_list %}
  <section class="menu">
    <h2>{{ section.name }}</h2>
    {% for page in section.models %}
      <a href="{{ page.admin_url }}"{% if page.admin_url in request.path %} aria-current="page"{% endif %}>{{ page.name }}</a>
    {% endfor %}
  </section>
{% endfor %}
