from django.urls import path

from accounts.views import auth, me

urlpatterns = [
    path("auth/guest", auth.GuestView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/sign-up", auth.SignUpView.as_view()),
    path("auth/sign-in", auth.SignInView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("auth/reset-code", auth.ResetCodeView.as_view()),
    path("auth/reset-password", auth.PasswordResetView.as_view()),
    path("me", me.MeView.as_view()),
    path("me/email", me.EmailView.as_view()),
    path("me/password", me.PasswordView.as_view()),
]
