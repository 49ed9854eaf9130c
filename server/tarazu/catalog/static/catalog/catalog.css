/* The catalog's pages. Colours are the variables of backoffice/site.css. */
.category-name {
  display: inline-flex;
  align-items: center;
  gap: 12px;
}

.category-tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 9px;
}

.category-tile img {
  width: 22px;
  height: 22px;
}

#result_list .field-rate_inr input {
  width: 8rem;
  min-width: 0;
}

.catalog-section {
  display: grid;
  gap: 12px;
  overflow-wrap: anywhere;
}

section.catalog-section {
  margin-block: 24px;
}

.catalog-section h2 {
  color: var(--text);
  font-size: 17px;
  font-weight: 600;
}

.rate-import {
  display: grid;
  grid-template-columns: minmax(0, 56rem);
  gap: 24px;
}

.rate-import-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.rate-import-warning,
.rate-import-problems {
  padding: 12px 16px;
  border-radius: var(--border-radius, 6px);
}

.rate-import-warning,
.rate-table .large-change {
  background: var(--warning-surface);
  color: var(--warning);
}

.rate-import-problems {
  background: var(--error-surface);
  color: var(--error);
  overflow-wrap: anywhere;
}

.rate-import-problems h2 {
  font-size: 15px;
  font-weight: 600;
}

.rate-import-problems ul {
  display: grid;
  gap: 4px;
  margin-top: 8px;
  padding-left: 20px;
  list-style: disc;
}

.rate-table {
  width: 100%;
  border: 1px solid var(--border);
  border-collapse: separate;
  border-radius: var(--border-radius, 6px);
  border-spacing: 0;
  background: var(--surface);
  overflow: hidden;
}

.rate-table th,
.rate-table td {
  padding: 10px clamp(6px, 2vw, 16px);
  text-align: left;
  vertical-align: top;
}

.rate-table td {
  border-top: 1px solid var(--border);
}

.rate-table td:first-child {
  overflow-wrap: anywhere;
}

.rate-table th,
.rate-table strong {
  color: var(--text);
  font-weight: 600;
}

.rate-table small {
  display: block;
  font-size: 12px;
}
