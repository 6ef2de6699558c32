import { Ticket } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { Panel, useOutcome } from '../Panel';
import { command } from '../server';

interface Coupon {
  code: string;
  units: number;
}

export function CouponPanel(): ReactNode {
  const [coupon, setCoupon] = useState<Coupon>();
  const [outcome, report] = useOutcome();
  useEffect(() => void command<Coupon>('coupons').then(setCoupon, () => {}), []);
  return (
    <Panel title="Coupon" icon={Ticket} outcome={outcome}>
      <div className="row">
        <span>
          <code>{coupon?.code}</code>
          {coupon && <small>{coupon.units} explanations. Redeem it in Profile</small>}
        </span>
        <button
          type="button"
          className="button"
          onClick={() => report(command<Coupon>('coupons').then(setCoupon))}
        >
          New code
        </button>
      </div>
    </Panel>
  );
}
