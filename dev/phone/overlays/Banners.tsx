import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { create } from 'zustand';
import icon from '../../../app/icon.svg';
import './banners.css';

interface Banner {
  /** A banner replaces an earlier one on the same topic. */
  topic: string;
  title: string;
  body: string;
  onPress?: () => void;
}

const SHOWN_FOR_MS = 5000;
const MOST_AT_ONCE = 3;

const useBanners = create<{ banners: Banner[] }>(() => ({ banners: [] }));

export function mountBanners(): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<Banners />);
}

export function showBanner(banner: Banner): void {
  const others = useBanners.getState().banners.filter(({ topic }) => topic !== banner.topic);
  useBanners.setState({ banners: [banner, ...others].slice(0, MOST_AT_ONCE) });
  setTimeout(() => dismiss(banner), SHOWN_FOR_MS);
}

function dismiss(banner: Banner): void {
  useBanners.setState(({ banners }) => ({ banners: banners.filter((shown) => shown !== banner) }));
}

function press(banner: Banner): void {
  dismiss(banner);
  banner.onPress?.();
}

function Banners(): ReactNode {
  const { banners } = useBanners();
  return (
    <section className="banners" aria-label="Notifications" aria-live="polite">
      {banners.map((banner) => (
        <div key={banner.topic} className="banner" role="status">
          <button type="button" className="banner-open" onClick={() => press(banner)}>
            <img src={icon} alt="" width={36} height={36} />
            <strong>{banner.title}</strong> <span>{banner.body}</span>
          </button>
          <button type="button" aria-label="Dismiss notification" onClick={() => dismiss(banner)}>
            <X size={16} />
          </button>
        </div>
      ))}
    </section>
  );
}
