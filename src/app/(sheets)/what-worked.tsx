export { WhatWorked as default } from "@/logbook/components/WhatWorked";
