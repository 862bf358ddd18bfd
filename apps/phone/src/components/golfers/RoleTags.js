import { Tag } from '../../design-system';

export default function RoleTags({ golfer }) {
  return (
    <>
      {golfer.isInstructor && <Tag tone="flag" icon="school" title="Verified instructor" />}
      {golfer.isShop && <Tag tone="flag" icon="storefront" title={golfer.shopName ?? 'Pro shop'} />}
    </>
  );
}
