@tailwind base;
@tailwind components;
@tailwind utilities;

/* NativeWind drops font-variant-numeric on a phone. This sets React Native's own style. */
.tabular-nums {
  -rn-font-variant: tabular-nums;
}
