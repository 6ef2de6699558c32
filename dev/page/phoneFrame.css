.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  height: 100dvh;
  background: var(--ground);
}

.phone iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.phone-status {
  display: none;
}

@media (width >= 800px) {
  .phone {
    box-sizing: content-box;
    width: 390px;
    height: clamp(480px, 100dvh - 56px, 844px);
    overflow: hidden;
    border: 8px solid light-dark(var(--ink), var(--line));
    border-radius: 44px;
  }

  .phone-status {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 12px 28px 4px;
    font-size: 13px;
    font-weight: 600;
  }

  .phone::after {
    content: '';
    width: 120px;
    height: 4px;
    margin: 8px auto;
    border-radius: 2px;
    background: var(--ink);
  }
}
