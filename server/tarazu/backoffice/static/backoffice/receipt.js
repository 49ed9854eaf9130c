const QUANTITY_LABELS = { kg: 'Weight (kg)', piece: 'Pieces' };

const lines = document.getElementById('receipt-lines');
const lineCountInput = document.querySelector('[name="lines-TOTAL_FORMS"]');

function getSelectedItem(line) {
  return line.querySelector('select').selectedOptions[0].dataset;
}

function updateQuantityLabel(line) {
  const [label] = line.querySelector('[name$="-quantity"]').labels;
  label.textContent = QUANTITY_LABELS[getSelectedItem(line).unit] ?? 'Quantity';
}

function addLine() {
  const index = Number(lineCountInput.value);
  const template = document.getElementById('empty-line').innerHTML;
  lines.insertAdjacentHTML(
    'beforeend',
    template.replaceAll('__prefix__', index),
  );
  lineCountInput.value = index + 1;
  lines.lastElementChild.querySelector('select').focus();
}

lines.addEventListener('change', ({ target }) => {
  if (target.matches('select')) {
    const line = target.closest('.receipt-line');
    line.querySelector('[name$="-rate_inr"]').value =
      getSelectedItem(line).rate ?? '';
    updateQuantityLabel(line);
  }
});

// The formset ignores a line whose fields are absent, so the others keep their indexes.
lines.addEventListener('click', ({ target }) => {
  target.closest('[data-remove-line]')?.closest('.receipt-line').remove();
});

document.getElementById('add-line').addEventListener('click', addLine);
lines.querySelectorAll('.receipt-line').forEach(updateQuantityLabel);
