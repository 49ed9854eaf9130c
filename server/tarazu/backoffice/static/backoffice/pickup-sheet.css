.sheet table {
  width: 100%;
  table-layout: fixed;
  text-align: left;
}
.sheet th {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}
.sheet :is(th, td) {
  padding: 10px 12px 10px 0;
  vertical-align: top;
}
.sheet th:nth-child(2),
.sheet th:nth-child(4) {
  width: 26%;
}
.sheet tbody tr {
  border-top: 1px solid var(--border);
  break-inside: avoid;
}

@media screen {
  .sheet .handwritten {
    display: none;
  }
}

@media screen and (width < 720px) {
  .sheet thead {
    display: none;
  }
  .sheet tr {
    display: flex;
    flex-direction: column;
    gap: 6px;
    padding: 12px 0;
  }
  .sheet td {
    padding: 0;
  }
}

@page {
  size: A4 landscape;
  margin: 12mm;
}

@media print {
  #page > :not(#main),
  #main > :not(:has(#content)),
  .toolbar,
  .notice {
    display: none;
  }
  body,
  #main {
    background: none;
  }
  #content {
    max-width: none;
  }
  .page {
    display: block;
    padding: 0;
  }
  .card.sheet {
    --text: #000;
    --text-secondary: #000;
    --success: #000;
    --border: #888;
    display: block;
    padding: 0;
    border: 0;
    background: none;
    color: #000;
    font-size: 12px;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .sheet th:nth-child(2),
  .sheet th:nth-child(4),
  .sheet th.handwritten {
    width: 23%;
  }
  .sheet td.handwritten {
    height: 18mm;
    border-left: 1px solid var(--border);
  }
}
