{# The keyword arguments become attributes of the input. #}
{% macro render_field(name, label, error) %}
<label for="{{ name }}">{{ label }}</label>
<input
  id="{{ name }}"
  name="{{ name }}"
  required
  {{ kwargs | xmlattr }}
  {% if error %}aria-invalid="true" aria-describedby="error" autofocus{% endif %}
>
{% if error %}
<p id="error" class="error" role="alert">{{ error }}</p>
{% endif %}
{% endmacro %}
