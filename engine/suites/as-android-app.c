/*
 * as-android-app SHELL COMMAND...
 * Runs a command as Android runs an app: under a uid with no passwd entry, without /dev/shm, and
 * killed by any system call outside Android's list. The host's shell would not survive that, so
 * SHELL stands in for it. Needs root.
 */
#define _GNU_SOURCE
#include <grp.h>
#include <linux/filter.h>
#include <linux/seccomp.h>
#include <sched.h>
#include <stdio.h>
#include <sys/mount.h>
#include <sys/prctl.h>
#include <sys/syscall.h>
#include <unistd.h>

#define APP_UID 10234
#define ALLOW(name) \
  BPF_JUMP(BPF_JMP | BPF_JEQ | BPF_K, SYS_##name, 0, 1), BPF_STMT(BPF_RET | BPF_K, SECCOMP_RET_ALLOW),

static struct sock_filter rules[] = {
    BPF_STMT(BPF_LD | BPF_W | BPF_ABS, 0),
#include "allowed.h"
    BPF_STMT(BPF_RET | BPF_K, SECCOMP_RET_KILL_PROCESS),
};

int main(int argc, char **argv) {
  struct sock_fprog filter = {sizeof rules / sizeof *rules, rules};
  if (argc < 3 || unshare(CLONE_NEWNS) || mount(NULL, "/", NULL, MS_REC | MS_PRIVATE, NULL) ||
      mount(argv[1], "/bin/sh", NULL, MS_BIND, NULL) || mount("none", "/dev/shm", "tmpfs", MS_RDONLY, NULL) ||
      setgroups(0, NULL) || setgid(APP_UID) || setuid(APP_UID) || prctl(PR_SET_NO_NEW_PRIVS, 1, 0, 0, 0) ||
      prctl(PR_SET_SECCOMP, SECCOMP_MODE_FILTER, &filter) || execv(argv[2], argv + 2))
    perror("as-android-app");
  return 1;
}
