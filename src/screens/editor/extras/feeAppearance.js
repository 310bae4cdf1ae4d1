export const FEE_APPEARANCE = {
  dump: { label: "Dump", icon: "trash-bin-outline", color: "amber" },
  delivery: { label: "Delivery", icon: "car-outline", color: "blue" },
  rental: { label: "Rental", icon: "construct-outline", color: "indigo" },
  permit: { label: "Permit", icon: "document-text-outline", color: "green" },
};
