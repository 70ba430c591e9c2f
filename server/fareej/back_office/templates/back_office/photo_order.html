<div class="photo-order" id="{{ widget.attrs.id }}">
  {% for key in widget.value %}
    <figure>
      <input type="hidden" name="{{ widget.name }}" value="{{ key }}">
      <img src="{% url 'admin:photo' key %}" alt="Photo {{ forloop.counter }}">
      <figcaption>
        <button type="button" data-action="earlier" aria-label="Move earlier">&larr;</button>
        <button type="button" data-action="later" aria-label="Move later">&rarr;</button>
        <button type="button" data-action="remove">Remove</button>
      </figcaption>
    </figure>
  {% empty %}
    No photos yet.
  {% endfor %}
</div>
