import logins from '../../../server/dev/seed/logins.json';

export function TestLogins() {
  return (
    <dl>
      <dt>Seller with orders</dt>
      <dd>
        <code>{logins.sellerPhone}</code>
      </dd>
      <dt>New seller</dt>
      <dd>Any other mobile number</dd>
      <dt>
        <a href="/admin/" target="_blank" rel="noreferrer">
          Operator site ↗
        </a>
      </dt>
      <dd>
        <code>{logins.operatorUsername}</code>{' '}
        <code>{logins.operatorPassword}</code>
      </dd>
    </dl>
  );
}
