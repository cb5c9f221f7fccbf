/** A small shop to practise on. Its rows come from arithmetic, so every copy is the same. */
export const SAMPLE_SHOP = `
create table customers (
  id int generated always as identity primary key,
  name text not null unique,
  city text,
  joined_on date not null
);
create table products (
  id int generated always as identity primary key,
  name text not null,
  category text not null,
  price numeric(8, 2) not null check (price > 0),
  details jsonb not null default '{}'
);
create table orders (
  id int generated always as identity primary key,
  customer_id int not null references customers,
  placed_at timestamptz not null default now(),
  status text not null default 'open' check (status in ('open', 'shipped', 'returned'))
);
create table order_items (
  order_id int references orders on delete cascade,
  product_id int references products,
  quantity int not null check (quantity > 0),
  primary key (order_id, product_id)
);
create index on orders (customer_id);
create view order_totals as
  select o.id, o.customer_id, o.placed_at, sum(i.quantity * p.price) as total
  from orders o join order_items i on i.order_id = o.id join products p on p.id = i.product_id
  group by o.id;

insert into customers (name, city, joined_on)
select place || ' ' || trade, (array['Lisbon', 'Nairobi', 'Osaka', 'Quito', 'Tromsø', null])[(p * 5 + t) % 6 + 1],
  date '2024-01-01' + (p * 37 + t * 11)::int
from unnest(array['Harbour', 'Hilltop', 'Corner', 'Station', 'Garden', 'Old Town']) with ordinality a (place, p),
  unnest(array['Café', 'Bakery', 'Books', 'Hostel', 'Studio']) with ordinality b (trade, t)
order by t, p;
insert into products (name, category, price, details) values
  ('House blend', 'coffee', 11.50, '{"grams": 500, "roast": "medium"}'),
  ('Dark roast', 'coffee', 12.90, '{"grams": 500, "roast": "dark"}'),
  ('Decaf', 'coffee', 13.20, '{"grams": 250, "roast": "medium"}'),
  ('Sencha', 'tea', 8.40, '{"grams": 100}'),
  ('Assam', 'tea', 6.75, '{"grams": 200}'),
  ('Rooibos', 'tea', 5.90, '{"grams": 200}'),
  ('Hand grinder', 'gear', 48.00, '{"material": "steel"}'),
  ('Kettle', 'gear', 39.99, '{"litres": 1.2}'),
  ('Paper filters', 'gear', 3.20, '{"count": 100}'),
  ('Mug', 'tableware', 9.00, '{"material": "stoneware"}'),
  ('Teapot', 'tableware', 27.50, '{"litres": 0.8}');
insert into orders (customer_id, placed_at, status)
select (n * n + n / 3) % 27 + 1, timestamptz '2025-01-02 09:00+00' + n * interval '29 hours',
  case when n > 285 then 'open' when n % 23 = 0 then 'returned' else 'shipped' end
from generate_series(1, 300) n;
insert into order_items
select id, (id * 7 + line * 3) % 11 + 1, (id + line) % 5 + 1
from orders, generate_series(1, id % 4 + 1) line;
analyze customers, products, orders, order_items;
`;

export const SAMPLE_QUERIES = `-- Best sellers
SELECT p.name, p.category,
  sum(i.quantity * p.price) AS revenue
FROM order_items i
JOIN products p ON p.id = i.product_id
GROUP BY p.id
ORDER BY revenue DESC;

-- Customers with no order yet
SELECT c.name, c.city
FROM customers c
LEFT JOIN orders o
  ON o.customer_id = c.id
WHERE o.id IS NULL;

-- Sales by month, with a running total
SELECT to_char(placed_at, 'YYYY-MM') AS month,
  sum(total) AS sales,
  sum(sum(total)) OVER (ORDER BY min(placed_at))
FROM order_totals
GROUP BY month
ORDER BY month;
`;
