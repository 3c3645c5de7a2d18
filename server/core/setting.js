import { Option } from 'commander';

/** A flag that the environment can set too: `--database-url` is `WAREHOUSE_POS_DATABASE_URL`. */
export const setting = (flags, description) => {
  const option = new Option(flags, description);
  return option.env(`WAREHOUSE_POS_${option.name().toUpperCase().replaceAll('-', '_')}`);
};
