/* The start page and the queue. */
.tiles {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 12px;
}
.card.tile {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: start;
  align-items: center;
  gap: 10px 12px;
  padding: 16px;
}
.card.tile:hover {
  border-color: var(--success);
}
.card.tile strong {
  font-size: 28px;
  font-weight: 700;
  line-height: 1;
}
.tile > :last-child {
  grid-column: 1 / -1;
  font-weight: 500;
}
.tile-icon {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 11px;
  background: var(--tone-surface, var(--surface-muted));
  color: var(--tone, var(--text-secondary));
}
.tile-icon > span {
  font-size: 22px;
}

.columns {
  display: grid;
  align-items: start;
  gap: 16px;
}

@container (width >= 720px) {
  .tiles {
    grid-template-columns: repeat(4, 1fr);
  }
  .columns {
    grid-template-columns: 1fr 1fr;
  }
}

.card.list {
  container: list / inline-size;
  gap: 0;
  padding: 0;
  overflow: hidden;
}
.card.list > :is(header, p) {
  padding: 16px;
}
.card.list > :is(header, nav) {
  border-bottom: 1px solid var(--border);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 0 4px;
}
.tabs a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 46px;
  padding: 0 10px;
  font-weight: 500;
  white-space: nowrap;
}
.tabs a:hover {
  color: var(--text);
}
.tabs a[aria-current] {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
  box-shadow: inset 0 -2px var(--success);
  color: var(--success);
  font-weight: 600;
}

.order-rows li + li {
  border-top: 1px solid var(--border);
}
.order-row {
  display: grid;
  grid-template-areas: 'thumbnail summary amount' 'thumbnail slot badges';
  grid-template-columns: 64px minmax(0, 1fr) auto;
  align-items: start;
  gap: 2px 12px;
  padding: 12px 16px;
}
.order-row:hover,
.order-row:active {
  background: var(--surface-muted);
}
.order-row > :is(.summary, .slot, .people, .amount) {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.order-row > :is(.summary, .slot, .people, .amount) > span {
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.card .order-row b {
  font-weight: 500;
}
.order-row .summary {
  grid-area: summary;
}
.order-row .slot {
  grid-area: slot;
}
.order-row > .people {
  display: none;
  grid-area: people;
}
.order-row .amount {
  grid-area: amount;
  text-align: right;
  white-space: nowrap;
}
.order-row .badges {
  grid-area: badges;
  flex-direction: column;
  align-items: end;
}

.thumbnail {
  position: relative;
  display: grid;
  grid-area: thumbnail;
  place-items: center;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 10px;
  background: var(--surface-muted);
}
.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.card .thumbnail small {
  position: absolute;
  right: 3px;
  bottom: 3px;
  padding: 0 5px;
  border-radius: 6px;
  background: rgb(0 0 0 / 65%);
  color: #fff;
  font-size: 11px;
  line-height: 17px;
}

@container list (width >= 760px) {
  .order-row {
    grid-template-areas: 'thumbnail summary slot people badges amount';
    grid-template-columns:
      56px minmax(0, 3fr) minmax(0, 2.4fr) minmax(0, 2fr)
      130px 90px;
    align-items: center;
    gap: 16px;
  }
  .order-row > .people {
    display: flex;
  }
  .order-row .badges {
    align-items: start;
  }
}

@container list (width < 720px) {
  .tabs {
    gap: 6px;
    padding: 12px;
  }
  .tabs a {
    flex: auto;
    justify-content: center;
    min-height: 44px;
    border: 1px solid var(--border);
    border-radius: 10px;
    font-size: 13px;
  }
  .tabs a[aria-current] {
    border-color: var(--success);
    background: var(--success-surface);
    box-shadow: none;
  }
}
