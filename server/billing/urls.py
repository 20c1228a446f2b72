from django.urls import path

from billing.views import EntitlementView

urlpatterns = [path("me/entitlement", EntitlementView.as_view())]
