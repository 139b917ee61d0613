html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #12100d;
}

.status-message {
  margin: auto;
  padding: 40vh 24px 0;
  color: #b8ae9a;
  font: 15px system-ui;
  text-align: center;
}

/* The safe areas of a small phone, a phone with a notch, and a tablet. */
.app-page {
  --inset-top: 20px;
  --inset-bottom: 0px;

  @media (width >= 360px) {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  @media (width >= 700px) {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

.app-page {
  overflow: hidden;

  * {
    scrollbar-width: none;
  }

  #root {
    display: flex;
    flex-direction: column;
    overflow: hidden;
  }

  /* A page cannot set env(safe-area-inset-*), so override the padding of elements that use it. */
  [style*='safe-area-inset-top'] {
    padding-top: var(--inset-top) !important;
    padding-bottom: var(--inset-bottom) !important;
  }

  /* The status bar and the home indicator, so that content beneath them is noticed. */
  &::before,
  &::after {
    position: fixed;
    inset-inline: 0;
    z-index: 100000;
    pointer-events: none;
  }

  &::before {
    content: '9:41' / '';
    top: 0;
    padding-inline: calc(var(--inset-top) * 0.8);
    color: #fff;
    font: clamp(12px, var(--inset-top) / 3, 16px) / var(--inset-top) Inter-Bold;
    background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='52' height='12' fill='%23fff'%3E%3Cpath d='M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50.500 4H52v4h-1.500z'/%3E%3Crect x='26' width='23' height='12' rx='3.500'/%3E%3C/svg%3E")
      no-repeat right calc(var(--inset-top) * 0.6) center;
  }

  &::after {
    content: '';
    bottom: 8px;
    width: 134px;
    height: min(5px, var(--inset-bottom));
    margin-inline: auto;
    border-radius: 3px;
    background: #fff;
  }
}
