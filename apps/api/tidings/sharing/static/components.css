.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tags,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.tags {
  margin-bottom: 6px;
}

.tag,
.chip,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.4em;
  border-radius: var(--capsule-radius);
  background: var(--primary-subtle);
  color: var(--primary-text);
  font-weight: 600;
  text-decoration: none;
}

.tag {
  padding: 0.33em 0.85em;
  font-size: 0.75rem;
}

.tag-muted {
  background: var(--muted);
  color: var(--muted-foreground);
}

.tag-destructive {
  background: none;
  box-shadow: inset 0 0 0 1px;
  color: var(--destructive);
}

.chip {
  position: relative;
  min-height: 36px;
  padding: 0.3em 1em;
  font-size: 0.875rem;
}

/* Extends the touch target to 44px. */
.chip::after {
  content: '';
  position: absolute;
  inset: -4px;
}

.button {
  min-height: 50px;
  padding: 0.4em 28px;
  background: var(--muted);
  color: var(--foreground);
}

.button-primary {
  background: var(--primary);
  color: var(--primary-foreground);
}

@media (hover: hover) {
  .chip:hover,
  .button:hover {
    filter: brightness(0.95);
  }
}

.card {
  padding: 0 0 0 16px;
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 14px 16px 14px 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row-text {
  flex: 1 1 7rem;
}

.row-time {
  width: 4rem;
  color: var(--primary-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.row-link {
  color: inherit;
  text-decoration: none;
}

/* Extends the touch target to the whole row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

/* Wraps the chips below the name on a phone. */
.place .row-text {
  flex-basis: 20rem;
}

.place h3 {
  font: 1.375rem/1.25 var(--serif);
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 24px;
  background: var(--primary-subtle);
  color: var(--body-foreground);
}

.notice :is(.icon, .label) {
  color: var(--primary-text);
}

.notice .icon {
  height: 1.4em;
}

.notice-destructive {
  background: var(--card);
  box-shadow: inset 0 0 0 1px var(--destructive);
}

.notice-destructive :is(.icon, .label) {
  color: var(--destructive);
}

/* A phone with large text or page zoom: the text of a row takes its whole width. */
@media (max-width: 19rem) {
  :is(.row, .notice) > .icon:first-child {
    display: none;
  }

  .row-time {
    width: 100%;
  }

  /* Leaves room for a chevron. */
  .row-text {
    flex-basis: 75%;
  }
}
