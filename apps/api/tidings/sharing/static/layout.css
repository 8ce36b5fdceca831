/* Page structure: phone first, then a centered column. */

html {
  /* Keeps a focused link clear of the action bar. */
  scroll-padding-bottom: 7rem;
}

body {
  position: relative;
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
  position: absolute;
  top: 16px;
  left: 16px;
  display: flex;
  align-items: baseline;
  gap: 10px;
  padding: 5px 16px 7px;
  border-radius: var(--capsule-radius);
  background: var(--card);
}

.site-header .caption {
  display: none;
}

.wordmark {
  font: 1.5rem/1.25 var(--serif);
}

.site-footer {
  padding: 4px 32px 28px;
  text-align: center;
  text-wrap: balance;
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 8 / 5;
  max-height: 22rem;
  background: var(--muted);
  object-fit: cover;
}

.sheet {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  margin-top: -32px;
  padding: 20px 16px 0;
  border-radius: 32px 32px 0 0;
  background: var(--background);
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
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  max-width: 26rem;
  margin-inline: auto;
  padding: 80px 24px 48px;
  text-align: center;
}

.error-state img {
  width: 200px;
  height: 200px;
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

@media (min-width: 45rem) {
  h1 {
    font-size: 2.75rem;
  }

  .site-header {
    position: static;
    justify-content: space-between;
    padding: 20px 16px 16px;
    background: none;
  }

  .site-header .caption {
    display: inline;
  }

  .wordmark {
    font-size: 1.875rem;
  }

  .cover {
    width: calc(100% - 32px);
    margin-inline: auto;
    aspect-ratio: 1200 / 630;
    max-height: none;
    border-radius: 30px;
  }

  .sheet {
    margin-top: 4px;
  }
}
