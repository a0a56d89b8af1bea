.header {
  padding: 24px 24px 72px;
  background: var(--header);
  color: var(--onHeader);
  text-align: center;
}

.brand {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 12px;
  font-size: 1.875rem;
  font-weight: 600;
}

.tagline {
  margin: 8px 0 0;
  opacity: 0.7;
  text-wrap: balance;
}

.main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(440px, 100% - 32px);
  margin: -48px auto 24px;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
}

.title {
  margin: 0;
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

.subtitle {
  margin: 8px 0 0;
  color: var(--textSecondary);
}

@media (min-width: 600px) {
  .header {
    padding-block: 9vh 88px;
  }

  .panel {
    padding: 32px;
  }
}
