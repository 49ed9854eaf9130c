/* Adjustments to Unfold's own pages. */
#nav-sidebar img {
  padding: 5px;
  border-radius: 10px;
  background: var(--color-primary-600);
}

#result_list tbody th a {
  color: var(--success);
  font-weight: 600;
}

.change-form .addlink {
  display: none;
}

/* Unfold stacks every cell of a row on a phone. This packs them under the row's name. */
@media (width < 1024px) {
  #result_list .data-row {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 24px;
    padding: 12px 14px;
    border-radius: 14px;
    background: var(--surface);
  }
  #result_list tbody {
    background: none;
  }
  #result_list .data-row > * {
    display: block;
    height: auto;
    min-height: 0;
    max-width: 100%;
    padding: 0;
    border: 0;
    color: var(--text);
    text-align: left;
  }
  #result_list .data-row > ::before {
    color: var(--text-secondary);
    font-size: 12px;
    font-weight: 400;
  }
  #result_list .data-row > :is(:first-child, th) {
    width: calc(100% - 32px);
    font-size: 15px;
    font-weight: 600;
  }
  #result_list .data-row > :is(:first-child, th)::before {
    display: none;
  }
  #result_list .data-row > :has(.action-select) {
    position: absolute;
    top: 14px;
    right: 14px;
    width: auto;
  }
  #result_list .action-select {
    width: 24px;
    height: 24px;
  }
}

.menu-button {
  margin-left: -12px;
}
.menu-button > span {
  font-size: 24px;
}

@media (width >= 1280px) {
  .button.menu-button {
    display: none;
  }
}
