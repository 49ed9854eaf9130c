for (const form of document.querySelectorAll('[data-submit-on-change]')) {
  form.addEventListener('change', ({ target }) => {
    // A date input reports a change for each typed digit of its year: 0002, 0020, 0202, 2027.
    const isPartialYear =
      target.type === 'date' && target.value.startsWith('0');
    if (!isPartialYear) {
      form.requestSubmit();
    }
  });
}

// The second request of a double click would be refused as coming from an outdated page.
for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', event => {
    if (form.ariaBusy) {
      event.preventDefault();
    }
    form.ariaBusy = 'true';
  });
  window.addEventListener('pageshow', () => {
    form.ariaBusy = null;
  });
}

// Typing replaces a suggested amount.
for (const input of document.querySelectorAll('[name="quoted_inr"]')) {
  input.addEventListener('focus', () => input.select());
}
