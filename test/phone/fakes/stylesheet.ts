// Metro compiles the stylesheet. Under jest a class name styles nothing.
export {};
