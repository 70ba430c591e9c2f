// Each figure holds its photo's hidden input, so the form submits the keys in the order shown.
document.addEventListener('click', (event) => {
  const button = event.target.closest('.photo-order button');
  if (!button) return;
  const figure = button.closest('figure');
  const { action } = button.dataset;
  if (action === 'earlier') figure.previousElementSibling?.before(figure);
  if (action === 'later') figure.nextElementSibling?.after(figure);
  if (action === 'remove') figure.remove();
  button.focus();
});
