<nav class="sidebar" aria-label="Pages">
  {% include "admin/app_list.html" with app_list=available_apps %}
</nav>
