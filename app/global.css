@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own class does nothing on a phone, and its CSS variables remount a text that gains it. */
.tabular-nums {
  font-variant-numeric: tabular-nums;
  -rn-font-variant: tabular-nums;
}
