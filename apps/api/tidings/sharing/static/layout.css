/* Page structure: phone first, then a centered column. */

html {
  /* Keeps a focused link clear of the action bar. */
  scroll-padding-bottom: 7rem;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 45rem;
  min-height: 100dvh;
  margin-inline: auto;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.site-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 12px 16px;
}

.wordmark {
  font: 1.875rem/1.25 var(--serif);
}

.site-footer {
  padding: 4px 16px 28px;
  text-align: center;
  text-wrap: balance;
}

.record {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding-inline: 16px;
}

.cover {
  width: 100%;
  aspect-ratio: 1200 / 630;
  border-radius: 24px;
  background: var(--muted);
  object-fit: cover;
}

.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  margin-block: 6px 10px;
}

.section-header h2 {
  font-size: 1.1875rem;
  font-weight: 600;
}

.action-bar {
  position: sticky;
  bottom: 0;
  margin-top: auto;
  padding: 24px 16px 16px;
  background: linear-gradient(transparent, var(--background) 60%);
}

.action-bar nav {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  max-width: 28rem;
  margin-inline: auto;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: var(--capsule-radius);
  background: var(--card);
  box-shadow: var(--shadow);
}

.action-bar .button {
  flex: auto;
  padding-inline: 12px;
}

.error-state {
  align-items: center;
  justify-content: center;
  gap: 12px;
  max-width: 26rem;
  margin-inline: auto;
  padding: 16px 16px 40px;
  text-align: center;
}

.error-state img {
  width: min(200px, 24vh);
  aspect-ratio: 1;
  margin-bottom: 8px;
  border-radius: 50%;
  object-fit: cover;
}

.error-state .button {
  margin-top: 8px;
}

@media (max-width: 23rem) {
  .action-bar .button {
    padding-inline: 8px;
    font-size: 0.9375rem;
  }

  .action-bar .icon {
    display: none;
  }
}

/* A phone with large text or page zoom. */
@media (max-width: 19rem) {
  .wordmark {
    font-size: 1.25rem;
  }

  .site-header .caption {
    display: none;
  }

  /* The buttons stack, and would cover a third of the viewport. */
  .action-bar {
    position: static;
  }
}

@media (min-width: 45rem) {
  h1 {
    font-size: 2.75rem;
  }

  .site-header {
    padding-block: 20px 16px;
  }

  .cover {
    border-radius: 30px;
  }
}
