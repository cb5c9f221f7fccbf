/*
 * Included first in every file of PostgreSQL and its libraries. It moves all writable globals into
 * two sections, which the runtime swaps when another process takes its turn.
 */
#ifndef ONEPROC_PG_H
#define ONEPROC_PG_H
#define PG_ONEPROC 1

#ifdef __APPLE__
#pragma clang section data = "__DATA,__op_data" bss = "__DATA,__op_bss,zerofill"
#else
#pragma clang section data = "op_data" bss = "op_bss"
#endif

/* Set when the running process has a signal, or should let another run. */
extern int op_attention __attribute__((visibility("default")));
#define op_wants_attention() __atomic_load_n(&op_attention, __ATOMIC_RELAXED)
extern void op_service(void);
extern int op_spawn(char **argv);

/* Selects the variant of ps_status.c that leaves the app's argv and environ alone. */
#define HAVE_SETPROCTITLE 1
extern void setproctitle(const char *format, ...);

#endif
