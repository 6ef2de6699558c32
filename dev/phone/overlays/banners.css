.banners {
  text-size-adjust: 100%;
  position: fixed;
  inset: 8px 8px auto;
  z-index: 100000;
  display: flex;
  flex-direction: column;
  gap: 8px;
  font: 15px/20px var(--face);
}

.banner {
  display: flex;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
}

.banner button {
  min-width: 44px;
  border: 0;
  border-radius: inherit;
  background: none;
  color: var(--ink);
  font: inherit;
  cursor: pointer;
}

.banner button:active {
  opacity: 0.6;
}

.banner-open {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 12px;
  padding: 12px 0 12px 12px;
  text-align: start;
}

.banner-open img {
  grid-row: span 2;
  border-radius: 8px;
}

.banner-open :is(strong, span) {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

@media (prefers-reduced-motion: no-preference) {
  .banner {
    animation: banner-arrives 200ms ease-out;
  }
}

@keyframes banner-arrives {
  from {
    opacity: 0;
    translate: 0 -100%;
  }
}
