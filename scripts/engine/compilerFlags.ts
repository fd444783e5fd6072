/** Without fused multiply-add, every target rounds alike and renders the same bits. */
export const CORE_COMPILER_FLAGS = ["-std=c++20", "-O3", "-ffp-contract=off", "-fno-math-errno"];
