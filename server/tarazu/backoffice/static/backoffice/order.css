/* An order's page. On a phone it is one column, with the panel first unless the photos decide. */
.order-layout,
.order-layout .side {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.order-layout.panel-first .side {
  order: -1;
}

@container (width >= 860px) {
  .order-layout {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 400px;
    grid-template-rows: auto 1fr;
    align-items: start;
  }
  .order-layout.wide-panel {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3.5fr);
  }
  .order-layout .side {
    grid-area: 1 / 2 / 3;
  }
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(130px, 30%), 1fr));
  gap: 8px;
}
.photos img {
  width: 100%;
  max-height: 360px;
  aspect-ratio: 4 / 3;
  border-radius: 10px;
  background: var(--surface-muted);
  object-fit: contain;
}

.card blockquote {
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--surface-muted);
  color: var(--text);
}
.card blockquote small {
  display: block;
}

.details dl {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: 12px 20px;
}
.details .link {
  display: inline-block;
  padding: 6px 0;
}
.details dd {
  color: var(--text);
}

.history li {
  position: relative;
  padding: 0 0 16px 24px;
}
.history li:last-child {
  padding-bottom: 0;
}
.history li::before,
.history li:not(:last-child)::after {
  content: '';
  position: absolute;
  background: var(--control-border);
}
.history li::before {
  top: 5px;
  left: 0;
  width: 10px;
  height: 10px;
  border-radius: 50%;
}
.history li::after {
  top: 19px;
  bottom: -1px;
  left: 4px;
  width: 2px;
}
.history li:first-child::before {
  background: var(--success);
}
.history small {
  display: block;
}

.slot-day {
  display: grid;
  gap: 6px;
}
.slot-day .choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(88px, 1fr));
  font-size: 13px;
}

#receipt-lines {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
#add-line {
  align-self: start;
}
.receipt-line {
  display: grid;
  grid-template-columns: 1fr 1fr 44px;
  align-items: start;
  gap: 8px;
}
.receipt-line .item {
  grid-column: 1 / -1;
}
.receipt-line .button {
  margin-top: 26px;
}

@container (width >= 600px) {
  .slot-day {
    grid-template-columns: 90px 1fr;
    align-items: center;
  }
  .receipt-line {
    grid-template-columns: 2fr 1fr 1fr 44px;
  }
  .receipt-line .item {
    grid-column: auto;
  }
}

.receipt-total {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 16px;
  border-radius: 10px;
  background: var(--success-surface);
}
.receipt-total small {
  display: block;
}
.card .receipt-total strong {
  color: var(--success);
  font-size: 26px;
  font-weight: 700;
  white-space: nowrap;
}
