.passport,
.sidebar,
.downloads {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}
.hero {
  padding: 24px;
  border-radius: 28px;
  background: linear-gradient(135deg, var(--primary), var(--hero-end));
  color: var(--on-primary);
}
.hero h1 {
  margin: 8px 0 4px;
}
.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
  margin-top: 20px;
  font-size: 0.8125rem;
}
.stats strong {
  display: block;
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
}
.verdict {
  display: grid;
  gap: 6px;
  place-content: center;
  justify-items: center;
  padding: 24px;
  border-radius: 28px;
  text-align: center;
}
.verdict .icon {
  width: 68px;
  height: 68px;
}
.verdict h2 {
  font-size: 1.625rem;
  line-height: 1.2;
}
.verdict p:not(.badge) {
  color: var(--text);
}
.verdict .badge {
  border: 1px solid;
}

.record > h2 {
  margin: 28px 4px 10px;
}
.record > h2:first-child {
  margin-top: 12px;
}
.aside-note {
  margin: -6px 4px 0;
}
.group {
  margin: 16px 4px 8px;
  color: var(--text-secondary);
}
.list {
  padding-block: 2px;
}
.row {
  display: flex;
  gap: 12px;
  padding: 16px 0;
  break-inside: avoid;
}
.row + .row {
  border-top: 1px solid var(--outline);
}
.row-body {
  display: grid;
  flex: 1;
  gap: 6px;
  min-width: 0;
}
.row-heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 0 12px;
  align-items: start;
}
.row-heading .secondary {
  grid-column: 1 / -1;
}
.description {
  white-space: pre-wrap;
}
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.photo {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  border-radius: 14px;
  font-size: 0.75rem;
  text-align: center;
  object-fit: cover;
}
.check {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: center;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.check strong {
  display: flex;
  gap: 4px;
  align-items: center;
  color: var(--tone);
}
.check .icon {
  width: 1.3em;
  height: 1.3em;
}

.link {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  break-inside: avoid;
}
.link img {
  width: 104px;
  height: 104px;
  border-radius: 10px;
}
.link > div {
  flex: 1 1 140px;
}
.app-link {
  flex-basis: 100%;
}
.code {
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: 0.08em;
}
.explanations p + h2 {
  margin-top: 14px;
}

.code-form {
  display: grid;
  gap: 12px;
  max-width: 460px;
  margin: 8vh auto 0;
  padding: 28px 24px;
}
.code-form form {
  display: grid;
  gap: 8px;
  margin-top: 8px;
}
.code-form label {
  font-size: 0.8125rem;
  font-weight: 700;
}
.code-form input {
  width: 100%;
  height: 60px;
  margin-bottom: 4px;
  padding: 0 18px;
  border: 1px solid var(--text-secondary);
  border-radius: 20px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

@media screen and (min-width: 860px) {
  .passport {
    grid-template-columns: minmax(0, 1fr) 350px;
    grid-template-rows: auto auto 1fr;
    gap: 12px 18px;
  }
  .record {
    grid-area: 2 / 1 / span 2;
  }
  .hero {
    padding: 32px;
  }
  .hero h1 {
    font-size: 2.375rem;
  }
  .downloads {
    margin-top: 51px;
  }
}

@media screen and (max-width: 380px) {
  .row .tile {
    display: none;
  }
  .link img {
    width: 80px;
    height: 80px;
  }
}

@media print {
  body {
    padding: 0;
    background: none;
  }
  .passport {
    display: block;
  }
  .verdict,
  .sidebar {
    margin-top: 12px;
  }
  .downloads,
  .app-link {
    display: none;
  }
  .list {
    border: 0;
    padding-inline: 4px;
  }
  .row {
    padding: 10px 0;
  }
  h2,
  .group,
  .aside-note {
    break-after: avoid;
  }
}
